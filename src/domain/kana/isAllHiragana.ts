const ALL_HIRAGANA = /^[ぁ-ゖー]+$/;

/** ー counts, since readings keep it. */
export const isAllHiragana = (text: string) => ALL_HIRAGANA.test(text);
