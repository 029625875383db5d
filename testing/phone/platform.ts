/** Read at each call, because `phone.launch` loads React Native anew as either platform. */
export const isIos = (): boolean => require('react-native').Platform.OS === 'ios';
