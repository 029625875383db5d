const IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000"><defs><style>.a{fill:none;stroke:var(--color-text, #000);stroke-linecap:square;stroke-miterlimit:2;stroke-width:68px;}</style></defs><path class="a" d="M200 250H800V750H350"/></svg>`;

// An MPEG-1 Layer III frame (128 kbit/s, 44.1 kHz, mono) with nothing after its header is silence.
const SILENT_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0xc0])], 417);
const AUDIO = Buffer.concat(Array.from({ length: 10 }, () => SILENT_FRAME));

/** The image or recording that the small course links as `<filesOrigin>/<key>`. */
export function smallCourseFile(key: string) {
  if (key.startsWith('small-image-')) return { contentType: 'image/svg+xml', body: IMAGE };
  if (key.startsWith('small-audio-')) return { contentType: 'audio/mpeg', body: AUDIO };
  return null;
}
