import { formatGridReference } from "@/lib/gridReference";

test("formats the ten-metre square that holds the position", () => {
  // Ordnance Survey's OSTN15 test point TP09, at easting 530624.974 and northing 178388.464.
  expect(formatGridReference({ latitude: 51.48937, longitude: -0.11993 })).toBe("TQ 3062 7838");
});

test.each([
  ["Bishop Rock, Scilly", 49.873, -6.446, "SV"],
  ["Lizard Point", 49.959, -5.206, "SW"],
  ["Dungeness", 50.913, 0.976, "TR"],
  ["Dover", 51.128, 1.321, "TR"],
  ["Lowestoft", 52.481, 1.763, "TM"],
  ["Greenwich, at longitude 0", 51.478, 0, "TQ"],
  ["Out Stack, Shetland", 60.86, -0.874, "HP"],
  ["Out Skerries, Shetland", 60.424, -0.728, "HU"],
  ["Soay, St Kilda", 57.829, -8.64, "NA"],
  ["Barra Head", 56.785, -7.654, "NL"],
  ["Portnahaven, Islay", 55.681, -6.507, "NR"],
  ["the Mull of Kintyre", 55.311, -5.803, "NR"],
  ["Portpatrick", 54.842, -5.117, "NW"],
  ["the Calf of Man", 54.053, -4.82, "SC"],
  ["Grassholm", 51.731, -5.48, "SM"],
])("gives a reference for %s", (_, latitude, longitude, expectedSquare) => {
  expect(formatGridReference({ latitude, longitude })).toMatch(new RegExp(`^${expectedSquare} \\d{4} \\d{4}$`));
});

test.each([
  ["Dublin", 53.35, -6.26],
  ["Wicklow Head", 52.966, -5.998],
  ["Rosslare", 52.251, -6.338],
  ["Belfast", 54.597, -5.93],
  ["Burr Point, County Down", 54.488, -5.433],
  ["the Copeland Islands", 54.698, -5.514],
  ["Torr Head", 55.197, -6.062],
  ["Rathlin", 55.301, -6.171],
  ["Malin Head", 55.381, -7.374],
  ["Calais", 50.951, 1.858],
  ["Cap Gris-Nez", 50.871, 1.583],
  ["Cherbourg", 49.64, -1.616],
  ["Alderney", 49.714, -2.2],
  ["Jersey", 49.214, -2.131],
  ["Tórshavn", 62.008, -6.79],
  ["Sydney", -33.869, 151.209],
])("gives no reference for %s", (_, latitude, longitude) => {
  expect(formatGridReference({ latitude, longitude })).toBeNull();
});
