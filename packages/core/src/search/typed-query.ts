// What a Korean keyboard does to a query. Matching and normalisation are in the database's search functions.
import { convertQwertyToHangul, disassemble, removeLastCharacter } from 'es-hangul';

/** Splits a query into words. A keyboard merges some initial consonants, such as ㅂㅅ into ㅄ, and this separates them. */
export function splitQueryWords(query: string): string[] {
  const separated = query.replace(/[ㄳㄵㄶㄺ-ㅀㅄ]/g, (consonants) => disassemble(consonants));
  return separated.match(/\S+/g) ?? [];
}

/** What the same keys give in Korean mode, such as 김치 for rlacl. Null unless every letter joins a whole syllable. */
export function retypeInHangul(query: string): string | null {
  try {
    const retyped = query.replace(/[a-z]+/gi, (letters) => convertQwertyToHangul(letters));
    return retyped === query || /[a-zㄱ-ㅣ]/i.test(retyped) ? null : retyped;
  } catch {
    // es-hangul throws for some runs of vowels, such as the keys "hhka".
    return null;
  }
}

/**
 * The query one keystroke earlier, or null unless it ends in Hangul. On the way to 청소기 a field holds 청ㅅ and
 * 청속, whose last consonant belongs to a syllable that is not finished.
 */
export function removeLastKeystroke(query: string): string | null {
  if (!/.[ㄱ-ㅎ]$|[가-힣]$/.test(query)) return null;
  return query.slice(0, -1) + removeLastCharacter(query.slice(-1));
}
