const KATAKANA_OFFSET = 0x60;

/** 'ページ' → 'ぺーじ'. Unlike wanakana's toHiragana, it folds ヶ and touches nothing else. */
export function foldKatakana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}
