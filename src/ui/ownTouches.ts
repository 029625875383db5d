import type { ComponentRef } from 'react';
import type { View } from 'react-native';

/** The `ref` of a view that follows a finger itself. On a phone, being the responder is enough. */
export function ownTouches(_view: ComponentRef<typeof View> | null): void {}
