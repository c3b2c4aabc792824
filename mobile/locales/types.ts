import type { en } from './en';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type WithArabicPlurals<Texts> = {
  [
    Key in keyof Texts as Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : Key
  ]: Texts[Key] extends string ? string : WithArabicPlurals<Texts[Key]>;
};

/** The keys of an English section, with all six forms of each plural. */
export type Arabic<Section extends keyof typeof en> = WithArabicPlurals<(typeof en)[Section]>;
