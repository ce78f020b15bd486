export const privacy = {
  title: 'What leaves this phone',
  promises: {
    storage:
      'Your log and photos are in the app’s sandbox, under the phone’s own file encryption. An AI key is in the keychain. There is no account, no advertising and no crash reporting.',
    cloud:
      'They are left out of the phone’s automatic cloud backup, so a backup file that you make is the only other copy.',
    health:
      'The health store is read and written only if you switch that on. What is read stays on this phone, apart from backups that you make.',
    speech: 'Speech is recognised on this phone or not at all.',
  },
  requestsTitle: 'Every request the app can make',
  requestsIntro:
    'It makes none by itself on default settings. Like any server, each of these sees the address that a request comes from.',
  when: 'When: {{trigger}}',
  holds: 'Holds: {{content}}',
  requests: {
    barcode: {
      to: 'Open Food Facts: product',
      when: 'you scan or type a barcode that is not stored, or choose an online result.',
      holds: 'the barcode.',
    },
    search: {
      to: 'Open Food Facts: search',
      when: 'you search online, and once for each item that meal recognition finds.',
      holds: 'the search words and your language.',
    },
    catalogs: {
      to: 'Catalog download (GitHub, or your own address)',
      when: 'you download BLS or OpenExerciseDB.',
      holds: 'nothing about you.',
    },
    models: { to: 'Your AI provider: model list', when: 'you test your key.', holds: 'the key.' },
    analysis: {
      to: 'Your AI provider: meal recognition',
      when: 'AI is on with a key, and you send a photo or a description.',
      holds:
        'the key, the model’s name, your language, the description or the shrunk photo without metadata, and with a depth sensor the frame’s size.',
    },
    usage: {
      to: 'Usage statistics',
      when: 'they are switched on: every ten minutes, and when you leave the app.',
      holds:
        'a random id, and how often the app, its tabs, import, backup and the scanner were opened. Never your entries or your IP address.',
    },
    erasure: {
      to: 'Erasure of usage statistics',
      when: 'you request it.',
      holds: 'the random id, which is then replaced.',
    },
  },
  usage: {
    title: 'Usage statistics',
    summary: 'Sends how often screens are opened, with a random id. Never your entries.',
    noEndpoint: 'This build has no statistics address, so nothing is sent.',
    erase: 'Request erasure',
    erased: 'Erasure confirmed. You have a new id.',
    nothingSent: 'Nothing has been sent, so there is nothing to erase.',
    unconfirmed: 'Erasure is not confirmed. The old id is kept only for another try.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}} · open source under the MIT licence',
    credits: 'Data credits',
    modelLabelled:
      'The built-in exercises’ muscles and the foods marked as typical values are model-labelled.',
  },
};
