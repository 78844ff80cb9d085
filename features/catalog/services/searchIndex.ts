import { normalizeDigits } from '@/shared/utils/decimal';

export interface Searchable {
  nameAr: string;
  nameEn: string;
  aliases: string[];
  plu?: string | null;
  barcode?: string | null;
}

/** Fields are stored as "| first field | second field |", so a substring test can anchor to a field or a word. */
interface IndexEntry<Item> {
  item: Item;
  namesAndCodes: string;
  allFields: string;
}

export type SearchIndex<Item> = IndexEntry<Item>[];

const MAX_QUERY_LENGTH = 127;
/** After NFKD, hamza and madda are combining marks too. Also tatweel and directional marks. */
const IGNORED_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|[\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~،؛؟]+/g;
/** The definite article, and the leading zeros of a number. */
const WORD_PREFIX_PATTERN = / (?:(?:ال)+(?=\S)|0+(?=\d))/g;
const LETTER_VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

export function normalizeSearchText(text: string): string {
  return ` ${normalizeDigits(text)}`
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, letter => LETTER_VARIANTS[letter] ?? letter)
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(WORD_PREFIX_PATTERN, ' ')
    .trim();
}

export function buildIndexEntry<Item extends Searchable>(item: Item): IndexEntry<Item> {
  const namesAndCodes = joinFields([item.nameAr, item.nameEn, item.plu, item.barcode]);
  return { item, namesAndCodes, allFields: namesAndCodes + joinFields(item.aliases) };
}

/** Returns the items that contain every word of `query`: best matches first, and ties in index order. */
export function querySearchIndex<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const phrase = normalizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
  let matches = index;
  for (const word of new Set(phrase.split(' '))) matches = matches.filter(entry => entry.allFields.includes(word));

  const [wholeField, fieldPrefix, wordPrefix] = [`| ${phrase} |`, `| ${phrase}`, ` ${phrase}`];
  function getRank({ namesAndCodes, allFields }: IndexEntry<Item>): number {
    if (!allFields.includes(wordPrefix)) return 5;
    if (allFields.includes(wholeField)) return namesAndCodes.includes(wholeField) ? 0 : 1;
    if (namesAndCodes.includes(fieldPrefix)) return 2;
    return namesAndCodes.includes(wordPrefix) ? 3 : 4;
  }

  const itemsByRank: Item[][] = [];
  for (const entry of matches) (itemsByRank[getRank(entry)] ??= []).push(entry.item);
  return itemsByRank.flat();
}

function joinFields(fields: (string | null | undefined)[]): string {
  return `${fields.map(field => (field ? `| ${normalizeSearchText(field)} ` : '')).join('')}|`;
}
