interface EnglishPlural {
  one: string;
  other: string;
}

interface PolishPlural {
  one: string;
  few: string;
  many: string;
}

/** Polish must have every key that English has, with its own three plural forms. */
export type Polish<English> = {
  [Key in keyof English]: English[Key] extends string ? string : PolishPlural;
};

type PlaceholdersIn<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholdersIn<Rest>
  : never;

/** The values that a text needs: one for each `%{placeholder}`, and `count` for a plural. */
export type ValuesFor<Text> = Text extends EnglishPlural
  ? [values: Record<PlaceholdersIn<Text['other']>, string | number> & { count: number }]
  : [PlaceholdersIn<Text>] extends [never]
    ? []
    : [values: Record<PlaceholdersIn<Text>, string | number>];
