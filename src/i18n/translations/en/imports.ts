export const imports = {
  copyFailed: 'That could not be copied. Save it as a file instead.',
  json: {
    tooLarge: 'This is larger than the limit of {{megabytes}} MB for JSON.',
    tooDeep: 'This JSON is nested deeper than the limit of {{depth}} levels.',
    syntax: 'This is not valid JSON: see line {{line}}, column {{column}}.',
    unknown: 'This JSON was not written by this app.',
    invalid: 'Line {{line}}: the value of “{{field}}” is not allowed.',
    missing: 'Line {{line}}: “{{field}}” is missing.',
  },
};
