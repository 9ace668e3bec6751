/** Indonesian has no singular form, so it omits the keys that end in `_one`. */
type IndonesianText<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : IndonesianText<English[Key]>;
};

interface TextResources<English> {
  en: English;
  id: NoInfer<IndonesianText<English>>;
}

/** Declares one namespace. A key that is missing in either language is a type error. */
export function defineText<English>(resources: TextResources<English>): TextResources<English> {
  return resources;
}
