export const statutoryChecks = {
  tooEarly:
    'The last survey was on {{lastDate}}. §\u00a014(1) SchfHwG allows the next only after three years, from {{earliestDate}}.',
  shortNotice:
    'A survey needs five working days’ notice, unless the owner waives it (§\u00a03(1) KÜO).',
  openCount_one: '{{count}} installation has not been seen yet',
  openCount_other: '{{count}} installations have not been seen yet',
  deputyDetail: 'Appointed under §\u00a011b SchfHwG. You still issue the decree.',
  tasks: {
    survey: {
      begin: 'Begin survey',
      missing: 'It counts once its result is recorded for every fireplace.',
      forbidden: 'Only the district master or an appointed deputy may do the fireplace survey.',
    },
    acceptance: {
      begin: 'Begin acceptance',
      missing: 'It counts once its result is recorded.',
      forbidden: 'Only the district master may do the acceptance.',
    },
  },
  history: {
    title: 'Surveys and acceptances',
    add: 'New check',
    empty: 'No survey, acceptance or check for cause is recorded yet.',
    decreeOutstanding: 'Decree outstanding',
  },
  editor: {
    allFine: 'All fine',
    restFine: 'The rest is fine',
    continues: 'This visit continues the survey of {{date}}.',
    seenOn: 'Seen on {{date}}',
    flatEntered: 'Entered to see the flues',
    findings: 'Findings for {{name}}',
    openInstallation: 'Open installation',
    oldAppliance: 'Old stove: no proof',
    moistureHint: 'It must be below {{limit}}%.',
    notes: 'Notes for the certificate',
    addFireplace: 'Add fireplace',
    noForms:
      'Mark the installations that you accept. The certificate has a general wording until you enter your state’s form in Settings.',
    minutes: 'min',
    minutesHint: 'A fee is due only if you find defects.',
    emptyTitle: 'No installations',
    emptyMessage: 'Add the fireplaces of this house first.',
    finish: 'Finish',
    partialMessage: 'The next visit continues this survey.',
    finishPartial: 'Finish for today',
  },
  bans: {
    shutDown: {
      impose: 'Shut down provisionally',
      lift: 'Do not shut down',
      hint: 'Only in imminent danger. You must tell the authority at once (§\u00a014(2) SchfHwG).',
    },
    refused: {
      impose: 'Refuse acceptance',
      lift: 'Do not refuse',
      hint: 'The reason is recorded as a defect.',
    },
  },
  documents: {
    title: 'Documents',
    addressedTo: 'For {{name}}',
    noEmail: 'No e-mail address is on file.',
    certificate: 'Certificate',
    notIssued: 'To be issued',
    decree: 'Decree',
    byMaster: 'The district master issues it.',
    editDecree: 'Change the decree',
    heard: '{{name}} was heard',
    heardDetail: 'On the periods, at the visit',
    invoice: 'Fee invoice',
    editFees: 'Change the fees',
    addFeeRow: 'Add a fee',
    continue: 'Continue',
    groundlessInvoice: 'Invoice {{number}} bills a check that was taken back. Cancel it.',
    issueAndEmail: 'Issue and e-mail',
    issueAndPrint: 'Issue and print',
    email: 'E-mail',
    print: 'Print',
    notSent: 'Issued, but not yet sent',
    enterAddress: 'Enter the e-mail address',
  },
  owner: {
    missing: 'No owner on file',
    missingMessage: 'The documents and the fees go to the owner or the manager, never to a tenant.',
    enter: 'Enter owner',
    question: 'Who owns the house?',
    other: 'Someone else',
  },
  takeBack: {
    action: 'Take back',
    title: 'Take back the check of {{date}}?',
    message:
      'It no longer counts, and its certificate is marked as outdated. A decree that was issued stays in force.',
    done: 'Taken back',
    doneMessage: 'This check no longer counts.',
  },
  forms: {
    title: 'Acceptance forms',
    menuDetail: 'Your state’s wording for the certificate',
    add: 'New form',
    pricesHint: 'The fees are the items of your price list that have the task “Acceptance”.',
    emptyTitle: 'No forms yet',
    emptyMessage: 'Enter the wording that your state prescribes for each stage.',
    text: 'Wording',
    textHint: 'Printed above the list of installations, unless you refuse the acceptance.',
    finalStageDetail: 'A decree follows it. Switch this off for the shell.',
    deleteTitle: 'Delete this form?',
    deleteMessage: 'Certificates that were made with it keep their wording.',
  },
  /** In the district's document language. */
  certificate: {
    intros: {
      survey:
        'This certifies the result of the fireplace survey of your installations (§\u00a014 SchfHwG, §\u00a03(3) KÜO).',
      acceptance:
        'This certifies the result of the acceptance of the installations below (§\u00a016 SchfHwG).',
      causeCheck:
        'This certifies the result of the check for cause of the installations below (§\u00a015 SchfHwG).',
    },
    doneOn: 'Done on',
    results: {
      noDefects: 'The installations that were checked gave no cause for complaint.',
      defects: 'Please note the findings and deadlines below.',
      refused:
        'Fitness and safe usability cannot be certified. The installations marked below must not be put into use.',
      shutDown:
        'Because of imminent danger, the installations marked below must not be used. The competent authority is informed, and confirms or lifts this measure (§\u00a014(2) SchfHwG).',
    },
    incomplete: 'The survey is not complete: some installations have not been seen yet.',
    defaultAcceptance:
      'The fitness and safe usability of the installations below are hereby certified under the state’s building law.',
    installations: 'Installations',
    installation: 'Installation',
    result: 'Result',
    notSeen: 'Not seen yet',
    moisture: 'Wood moisture {{moisture}}%',
    tooMoist: 'Wood may be burnt only below {{limit}}% (§\u00a03(3) 1. BImSchV).',
    ground: 'Ground for operation: {{ground}}',
    retrofitDue:
      'Old appliance without proof of its emissions. It had to be retrofitted or shut down by {{date}} (§§\u00a025, 26 1. BImSchV).',
    defects: 'Defects',
    defect: 'Defect',
    deadline: 'Remedy by',
    atOnce: 'At once',
    defectDuty:
      'This is notice of the defects under §\u00a014(3) SchfHwG. Please prove in time that they have been remedied. Otherwise they must be reported to the competent authority.',
    energyLaw: 'Checks under §\u00a097 GModG',
    requirement: 'Requirement',
  },
  errors: {
    checkNotPermitted: 'Only the district master may do this.',
    nothingChecked: 'Mark the installations that you have checked.',
    earlyReasonMissing: 'Give the reason for a survey within three years of the last.',
    ownerMissing: 'Enter the owner or the manager first.',
    checkIsBilled: 'Cancel fee invoice {{number}} first.',
  },
};
