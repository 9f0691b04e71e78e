import { dealerFor, randomFor } from "./random.js";

// Material, then wall, roof, door and accent colors.
const EXTERIORS = [
  "siding #EFE3C6 #4B5563 #B4503A #5F7F72",
  "siding #7FA3B5 #3E4854 #E8B53F #35526A",
  "siding #F4F0E6 #6E4F41 #377473 #377473",
  "siding #A3B592 #55483F #A5402F #4F6650",
  "siding #EDCD7E #56606B #2F5D7C #6B8463",
  "siding #48637F #3A3D45 #E58A3C #C9D6DC",
  "siding #DDA48F #5A4B4C #2F5F5C #8C5347",
  "siding #A9CBC2 #4A5560 #D9654A #3F716E",
  "siding #B9AEC6 #474557 #EAC05A #685C7E",
  "brick #AE5A41 #393F45 #264A43 #2D3B40",
  "brick #C68660 #5A463C #2E4C68 #EADBBE",
  "brick #8F4A40 #4C535C #E3B552 #DCCFB6",
  "brick #DDBF92 #7A4A3A #3C6B5E #6A4A3A",
  "batten #F3F0E8 #353C43 #B9793F #3B444B",
  "batten #A5473A #474B52 #EBD9AF #EFE6D2",
  "batten #4F7468 #41403F #E5A748 #D9CDA9",
  "shake #B99570 #47524F #35647A #48625A",
  "shake #8FA0AA #5B4A44 #B8453A #34465A",
  "stucco #F0D9B8 #B0593C #33706E #7A5540",
  "stucco #E6B877 #6B4A3D #7E3535 #55705C",
];

const SKIES = [
  { top: "#A9D3E6", low: "#EEF4EA" },
  { top: "#8FC3E4", low: "#E0F0F2" },
  { top: "#C3E1D6", low: "#F7F3DC", sun: true },
  { top: "#F3C9A4", low: "#FCEFD6", sun: true },
  { top: "#BCCBEA", low: "#F7E6E0" },
  { top: "#9DC9D4", low: "#FBE5BE", sun: true },
  { top: "#8E9CCB", low: "#FBCFAE", sun: true, dusk: true },
];

const SUMMER = {
  grass: "#8DB472",
  hill: "#9DBF9C",
  leaves: ["#5C8F5C", "#4C8058", "#6FA05E"],
  shrub: "#47785A",
  flowers: ["#F2C94C", "#FBF8F1", "#E8765A"],
};
const SPRING = {
  grass: "#9CC479",
  hill: "#ACCDA0",
  leaves: ["#EDB3BE", "#88B765", "#F3D3D6", "#72A664"],
  shrub: "#548760",
  flowers: ["#EE8FA6", "#FBE38A", "#B79BDB"],
};
const FALL = {
  grass: "#AEB470",
  hill: "#C8BC8C",
  leaves: ["#D98B3D", "#C45C38", "#E3B348", "#8E9B4F"],
  shrub: "#64784C",
  flowers: ["#E8A23C", "#C45C38"],
};
const WINTER = {
  grass: "#EDF2F6",
  hill: "#C5D4E0",
  leaves: ["#A9B9C6"],
  shrub: "#47695F",
  flowers: ["#C2452F"],
  snow: true,
};

// Eleven, so that seasons fall out of step with forms, colors and skies.
// prettier-ignore
const SEASONS = [
  SUMMER, FALL, SPRING, SUMMER, WINTER, FALL, SUMMER, SPRING, SUMMER, FALL, SPRING,
];

/**
 * Everything that one picture is drawn from. What belongs to the property
 * comes from the seed alone, so its shots agree. Wear has its own chance, so
 * `worn` ages a picture without rearranging it.
 */
export function sceneFor({ shot, seed, propertyType, worn }) {
  const property = randomFor(seed, "property");
  const deal = dealerFor(seed);
  const [material, wall, roof, door, accent] = deal(EXTERIORS, 7).split(" ");
  return {
    propertyType,
    worn,
    material,
    wall,
    roof,
    door,
    accent,
    sky: deal(SKIES, 3),
    season: deal(SEASONS),
    mirrored: property.chance(0.5),
    shutters: property.chance(0.6),
    panes: property.pick([1, 2, 2, 3]),
    rear: shot === "back",
    deal,
    plan: randomFor(seed, "plan"),
    random: randomFor(seed, shot),
    decay: randomFor(seed, shot, "wear"),
  };
}
