/** Typical milligrams per 100 g of common drinks, model-labelled: this USDA release has no caffeine column. */
export const CAFFEINE_MG: Record<string, number> = {
  'usda:14209': 40, // Brewed coffee
  'usda:14210': 212, // Espresso
  'usda:14215': 26, // Instant coffee, prepared
  'usda:14214': 3140, // Instant coffee, powder
  'usda:14201': 1, // Decaffeinated coffee
  'usda:14202': 1, // Decaffeinated espresso
  'usda:14355': 20, // Black tea
  'usda:14352': 1, // Decaffeinated tea
  'usda:14381': 0, // Herbal tea
  'usda:14400': 9, // Cola
  'usda:14416': 12, // Diet cola
  'usda:14153': 10, // Pepper-type soda
  'usda:01105': 2, // Hot cocoa
  'typical:latte': 27,
  'typical:cappuccino': 36,
  'typical:green-tea': 12,
  'typical:iced-tea': 5,
  'typical:energy-drink': 32,
  'typical:energy-drink-zero': 32,
};
