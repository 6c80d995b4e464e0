const splitWords = (text) => text.trim().split(/\s+/);

const HAWAIIAN_WORDS = splitWords(`
  ʻAʻaliʻi ʻĀhihi ʻĀkala ʻAkeke ʻĀkia ʻAkoko Alaheʻe ʻAmakihi ʻAmaʻu ʻAnianiau ʻApapane ʻAukuʻu
  ʻAwapuhi ʻĒkaha ʻElepaio Hāhā Hala Halapepe Hāpuʻu Hīnālea Hinahina Hōʻawa Hōlei Hunakai ʻIeʻie
  ʻIʻiwi ʻIliahi Iliau ʻIlima Kāhili Kamani Kauila Kaunaʻoa Kāwelu Kīkākapu Kokiʻo Kōlea
  Kōpiko Kou Kūmū Kupukupu Lapalapa Lauaʻe Lauhala Lehua Limu Loulu Māhoe Maiapilo Maile Māmaki
  Māmane Manini Maʻo Milo Mokihana Naio Nānū Naupaka Nehe Nenue Noio ʻOhai ʻŌhelo ʻŌlapa Olomea
  Olonā ʻŌpelu Palaʻā Palapalai Pāpala Pili Pilo Pōhuehue Puaiohi Pūkiawe Pueo ʻUaʻu ʻUhaloa ʻUkiʻuki
  ʻŪlei ʻŪlili Uluhe Wauke Wāwae Weke Wiliwili
`);

const ENGLISH_WORDS = splitWords(`
  Albatross Amber Anchor Angelfish Anthurium Arrowroot Avocado Banyan Barefoot Barnacle Basalt
  Beacon Bellstone Billfish Bluewater Bonefish Boxfish Bramble Breadfruit Breaker Brightwater
  Bulrush Butterfly Cacao Calabash Camphor Candlenut Canopy Cardinal Cascade Cassia Cinder Cinnamon
  Citron Cloudbank Clove Cockle Compass Conch Copper Cowrie Crescent Crosswind Curlew Cypress
  Damselfly Daybreak Dewdrop Dogwood Doubloon Dovetail Dragonfly Driftwood Drizzle Dune Ebbtide
  Echo Eddy Egret Ember Emerald Equinox Eucalyptus Evergreen Fairwind Fathom Featherstone Fernleaf
  Fiddlehead Finch Firefly Flagstone Flametree Flint Foxtail Frangipani Frigate Galleon Gardenia
  Gecko Gingerlily Glasswater Goatfish Goldleaf Greenstone Guava Gull Halfmoon Halyard Hammock
  Hawksbill Headland Heliconia Hermit Heron Hightide Honeycomb Horizon Indigo Inkwell Ironwood
  Ivory Jacaranda Jackfruit Jade Jasmine Jetty Juniper Kapok Keel Kestrel Kettle Kingfisher Kumquat
  Lantern Lark Laurel Lemongrass Limpet Lodestar Longan Longboard Loquat Lychee Magnolia
  Mahogany Mainsail Mangosteen Marigold Mariner Meadowlark Meridian Millstone Mistral Moonbow
  Moonrise Moorhen Mossback Mulberry Myna Myrtle Nautilus Needlefish Nightjar Noddy Northstar
  Nutmeg Oarlock Obsidian Ochre Oleander Olivine Opal Orchid Oriole Osprey Overlook Paddlewheel
  Pandanus Paperbark Parrotfish Pebble Pelican Peppertree Periwinkle Persimmon Petrel Pinwheel
  Plover Poinciana Pomelo Porthole Puffer Pumice Quail Quarry Quartz Quill Quince Raindrop Raintree
  Rambutan Rattan Redclay Ripple Rooster Rosewood Rudder Saffron Sailcloth Saltbush Sandalwood
  Sandbar Sanderling Sapphire Schooner Seafoam Seaglass Seagrape Sextant Shama Shearwater
  Silverleaf Skiff Skipjack Skylark Solstice Soursop Spindrift Spinnaker Spyglass Starboard
  Starfruit Stillwater Stilt Sugarloaf Sundial Tamarind Tangerine Tattler Teak Tern Thimble
  Thistle Tidewater Tiller Topsail Torchlight Triton Tuberose Turmeric Turnstone Twilight Umber
  Upwind Urchin Vanilla Velvet Veranda Verbena Vetiver Violet Voyager Wagtail Waterwheel
  Wayfarer Whimbrel Whitecap Wildfern Willow Windmill Wrasse Yardarm Yarrow Yellowtail Zenith
  Zephyr Zinnia
`);

const FAMILY_NAMES = splitWords(`
  Abbott Aldana Amaral Arakaki Ashby Bautista Bellamy Bettencourt Brandt Cabral Calloway Carvalho
  Corwin Dacosta Delgado Dunmore Eastman Ellery Endo Espinda Fairbanks Farrow Fontaine Fukuda
  Galloway Garrick Goto Hartwell Hayashi Holloway Ibarra Ikeda Inouye Iverson Jardine Jennings
  Kendrick Kimball Kuroda Lacerda Langley Lindqvist Machado Marlowe Matsuda Medeiros Nakano
  Navarro Newcomb Nishida Oakley Okada Ormond Pacheco Pembroke Prescott Quimby Quintal Radcliffe
  Ramos Rezentes Sakai Santos Sheridan Tavares Thatcher Tomita Uchida Underhill Upton Valdez
  Ventura Vickers Wakefield Whitlock Winslow Yamane Yardley Yoshino Zamora Zane
`);

const GIVEN_NAMES = splitWords(`
  Ada Alma Arlo Bea Benny Bruno Cal Celia Cora Dario Della Dot Edie Elio Etta Faye Felix Flora
  Gil Greta Gus Hattie Hiro Hugo Ida Imelda Ines Jonah Josie Jun Kiku Lena Lito Lulu Mabel Mateo
  Midori Nell Nico Nora Odette Olive Otis Paloma Percy Pia Quincy Remy Rosa Rufus Sachi Sonny Suki
  Tess Theo Toshi Uma Ursula Vera Vince Wally Wilma Winnie Xavi Yara Yoshi Yuki Zeke Zelda Zora
`);

/** First words of fictional sites and tour operators. */
export const SITE_WORDS = [...HAWAIIAN_WORDS, ...ENGLISH_WORDS, ...FAMILY_NAMES];

/** First words of fictional restaurants. */
export const RESTAURANT_WORDS = [
  ...HAWAIIAN_WORDS,
  ...ENGLISH_WORDS,
  ...[...FAMILY_NAMES, ...GIVEN_NAMES].map((name) => `${name}’s`),
];
