/** As the report form and the export both name them. */
export const METHOD_NAMES = {
  en: {
    spinning: 'Spinning',
    jigging: 'Jigging',
    fly: 'Fly',
    float: 'Float',
    ice: 'Ice fishing',
    trolling: 'Trolling',
    other: 'Other',
  },
  sv: {
    spinning: 'Spinn',
    jigging: 'Jigg',
    fly: 'Fluga',
    float: 'Mete',
    ice: 'Isfiske',
    trolling: 'Trolling',
    other: 'Annat',
  },
  de: {
    spinning: 'Spinnfischen',
    jigging: 'Jiggen',
    fly: 'Fliege',
    float: 'Pose',
    ice: 'Eisangeln',
    trolling: 'Schleppen',
    other: 'Andere',
  },
};
