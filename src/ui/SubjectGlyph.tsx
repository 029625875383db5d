import { useId, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { SubjectBrief } from '../domain/subject';
import { Icon } from './Icon';
import { inlineSvgStyles } from './inlineSvgStyles';
import { useRadicalImage } from './RadicalImageProvider';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';

const LINE_HEIGHT = 1.3;
/** An image fills its box, whereas a character leaves a margin in its own. */
const IMAGE_SCALE = 0.9;
const IMAGE_LABEL = 'Radical image';

interface Props {
  subject: Pick<SubjectBrief, 'characters' | 'imageUrl'>;
  size: number;
  tone?: Tone;
  /** Shrinks it to stay on one line of this width. It then ignores the system's text size. */
  fitWidth?: number;
}

/** A subject's characters, or the image of a radical that no font holds. */
export function SubjectGlyph({ subject, size, tone = 'ink', fitWidth }: Props) {
  const { characters, imageUrl } = subject;
  const fontSize =
    fitWidth === undefined || !characters
      ? size
      : Math.max(1, Math.min(size, Math.floor((fitWidth - 1) / [...characters].length)));
  const text = characters ? (
    <Text
      japanese
      tone={tone}
      allowFontScaling={fitWidth === undefined}
      maxFontSizeMultiplier={1.5}
      style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT) }}
    >
      {characters}
    </Text>
  ) : null;
  return imageUrl ? <Picture url={imageUrl} size={fontSize} tone={tone} fallback={text} /> : text;
}

/** What a screen reader calls the glyph. It never gives the meaning away. */
export function glyphLabel(subject: Props['subject']): string {
  return subject.characters ?? IMAGE_LABEL;
}

function Picture(props: { url: string; size: number; tone: Tone; fallback: ReactNode }) {
  const { url, size, tone, fallback } = props;
  const color = useTheme().colors[tone];
  const image = useRadicalImage(url);
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const missing = image === 'missing' || brokenUrl === url;
  if (missing && fallback) return fallback;

  const side = Math.round(size * IMAGE_SCALE);
  const unavailable = <Icon name="offline" size={side} tone={tone} />;
  return (
    <View
      accessible
      role="img"
      aria-label={missing ? `${IMAGE_LABEL} unavailable` : IMAGE_LABEL}
      style={[styles.picture, { width: size, height: Math.round(size * LINE_HEIGHT) }]}
    >
      {missing ? (
        unavailable
      ) : image === 'loading' ? null : image.kind === 'svg' ? (
        <Drawing xml={image.xml} color={color} side={side} fallback={unavailable} />
      ) : (
        <Image
          source={{ uri: image.url }}
          tintColor={color}
          resizeMode="contain"
          onError={() => setBrokenUrl(url)}
          style={{ width: side, height: side }}
        />
      )}
    </View>
  );
}

function Drawing(props: { xml: string; color: string; side: number; fallback: ReactElement }) {
  const { xml, color, side, fallback } = props;
  // Clip ids repeat from file to file, and a page has one namespace for them.
  const idPrefix = `${useId().replace(/\W/g, '')}-`;
  const styled = useMemo(() => inlineSvgStyles(xml, color, idPrefix), [xml, color, idPrefix]);
  return <SvgXml xml={styled} override={{ width: side, height: side }} fallback={fallback} />;
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', justifyContent: 'center' } });
