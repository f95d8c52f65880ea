import type { en } from './translations/en';

type English = typeof en;

/** Every language has every key that English has, with its own plural forms. */
export type Translations<PluralForm extends string> = {
  [Topic in keyof English]: {
    [Name in keyof English[Topic]]: English[Topic][Name] extends string
      ? string
      : Record<PluralForm, string>;
  };
};

/** Such as `work.start`. */
export type TextKey = {
  [Topic in keyof English]: `${Topic}.${keyof English[Topic] & string}`;
}[keyof English];

export type TextAt<Key> = Key extends `${infer Topic extends keyof English}.${infer Name}`
  ? English[Topic][Name & keyof English[Topic]]
  : never;

type PlaceholdersIn<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholdersIn<Rest>
  : never;

/** The values that a text needs: one for each `%{placeholder}`, and `count` for a plural. */
export type ValuesFor<Text> = Text extends { other: string }
  ? [values: Record<PlaceholdersIn<Text['other']>, string | number> & { count: number }]
  : [PlaceholdersIn<Text>] extends [never]
    ? []
    : [values: Record<PlaceholdersIn<Text>, string | number>];
