// The names that people use for permits, where the provider's name differs.

interface CommonName {
  /** Matches the provider's name, which is more stable than its id: ids are retired and replaced. */
  pattern: RegExp;
  /** As it reads in a sentence. */
  shortName: string;
  aliases?: string[];
}

const COMMON_NAMES: CommonName[] = [
  {
    pattern: /^salmon river \(4 rivers/i,
    shortName: "the Main Salmon",
    aliases: ["Main Salmon", "River of No Return"],
  },
  { pattern: /^middle fork of the salmon/i, shortName: "the Middle Fork", aliases: ["MFS"] },
  { pattern: /^selway river/i, shortName: "the Selway" },
  { pattern: /^hells canyon.*4 rivers/i, shortName: "Hells Canyon", aliases: ["Hells Canyon"] },
  {
    pattern: /^dinosaur green and yampa/i,
    shortName: "Dinosaur",
    aliases: ["Gates of Lodore", "Deerlodge"],
  },
  { pattern: /^desolation gray/i, shortName: "Deso", aliases: ["Desolation Canyon"] },
  { pattern: /^rogue .*scenic river/i, shortName: "the Rogue" },
  { pattern: /^san juan river/i, shortName: "the San Juan" },
  {
    pattern: /^yosemite.*wilderness/i,
    shortName: "Yosemite",
    aliases: ["John Muir Trail", "JMT", "Happy Isles"],
  },
  { pattern: /^inyo.*wilderness/i, shortName: "Inyo", aliases: ["John Muir Trail", "JMT"] },
  { pattern: /rainier.*wilderness/i, shortName: "Mount Rainier", aliases: ["Wonderland Trail"] },
  {
    pattern: /^enchantment/i,
    shortName: "the Enchantments",
    aliases: ["Enchantments", "Colchuck Lake"],
  },
  { pattern: /^coyote buttes north.*daily/i, shortName: "the Wave daily", aliases: ["The Wave"] },
  { pattern: /^coyote buttes north/i, shortName: "the Wave", aliases: ["The Wave"] },
  { pattern: /^boundary waters/i, shortName: "the Boundary Waters", aliases: ["BWCAW"] },
  {
    pattern: /^grand teton.*backcountry/i,
    shortName: "Grand Teton",
    aliases: ["Teton Crest Trail"],
  },
];

function findCommonName(permitName: string): CommonName | undefined {
  return COMMON_NAMES.find(({ pattern }) => pattern.test(permitName));
}

export function listPermitAliases(permitName: string): string[] {
  return findCommonName(permitName)?.aliases ?? [];
}

/** "the Middle Fork" or "Half Dome", for use inside a sentence. */
export function getShortPermitName(permitName: string): string {
  return findCommonName(permitName)?.shortName ?? permitName.replace(/[ -]+permits?$/i, "");
}

/** "Middle Fork", for a column's heading. */
export function getPermitHeading(permitName: string): string {
  return getShortPermitName(permitName).replace(/^the /, "");
}
