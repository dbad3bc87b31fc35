import type { Category, ColourName, Subtype } from '@hemline/domain';

// prettier-ignore
type Quality =
  | 'sporty' | 'lounge' | 'sleep' | 'swim' | 'underwear' | 'evening' | 'tailored' | 'rugged'
  | 'comfy' | 'bare' | 'open' | 'flat' | 'rainproof' | 'delicate' | 'sunny' | 'wintry' | 'airy'
  | 'denim' | 'leather' | 'knit' | 'silky' | 'sparkly' | 'scruffy'
  | 'patterned' | 'floral' | 'graphic' | 'plain'
  | 'dark' | 'pale' | 'bright' | 'neutral' | 'colourful'
  | 'jewellery' | 'womenswear' | 'menswear';

/** Anything that can be true of a piece, asked for or ruled out. */
export type Trait = Category | Subtype | ColourName | Quality;
