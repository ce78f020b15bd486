export const catalogs = {
  title: 'Catalogs',
  intro: 'Download a catalog once and it works offline. The request carries nothing from your log.',
  bls: {
    name: 'BLS 4.0',
    about:
      'Germany’s national food table: over 7,000 foods and dishes with English and German names, vitamins and minerals.',
    size: 'About 27 MB',
    installed_one: '{{count, number}} food',
    installed_other: '{{count, number}} foods',
    credit:
      'Max Rubner-Institut (2025): Bundeslebensmittelschlüssel (BLS), Version 4.0 - Deutsche Nährstoffdatenbank. Karlsruhe. DOI: 10.25826/Data20251217-134202-0. Licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Packaged by Train Libre. Changes: 27 nutrients kept, and traces count as zero.',
  },
  exercises: {
    name: 'OpenExerciseDB',
    about:
      'Hundreds more exercises, and instructions in English. Your exercises keep their history and notes.',
    size: 'A few MB',
    installed_one: '{{count, number}} exercise',
    installed_other: '{{count, number}} exercises',
    credit:
      'OpenExerciseDB (github.com/rfivesix/OpenExerciseDB), based on the wger project (wger.de) and its contributors. Licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0); some entries CC BY-SA 3.0 or CC0. Each instruction names its author. Changes: merged with the app’s own exercises.',
  },
  download: 'Download',
  update: 'Download again',
  chooseFile: 'Choose file',
  otherAddress: 'Other address',
  address: 'Address of the file',
  addressHint: 'Its catalog_manifest.json, with the checksum, must be in the same folder.',
  badAddress: 'Enter an address that starts with https://',
  steps: {
    connecting: 'Starting',
    receiving: '{{done}} MB',
    receivingOf: '{{done}} of {{size}} MB',
    checking: 'Checking the file',
    installing: 'Installing',
  },
  done: '{{name}} installed',
  cancelled: 'Cancelled. Nothing was changed.',
  unchanged: 'Nothing was changed.',
  errors: {
    unreachable:
      'The download failed. Check your connection, or get the file another way and choose it here.',
    refused: 'The server refused the download (HTTP {{status}}).',
    noManifest: 'No checksum was found beside the file.',
    checksum: 'The download does not match its checksum.',
    damaged: 'The file is damaged or incomplete.',
    wrongFile: 'That file is not this catalog, or it is in a format this version cannot read.',
    tooLarge: 'The file is larger than {{limit}} MB when unpacked.',
    storage: 'The catalog could not be stored. Check your free storage.',
  },
  otherSources: 'Other sources',
  usdaCredit:
    'Built-in foods: U.S. Department of Agriculture, Agricultural Research Service. National Nutrient Database for Standard Reference.',
  musclesCredit: 'Muscle names: OpenExerciseDB, CC BY-SA 4.0. Changes: flattened; English and German only.',
};
