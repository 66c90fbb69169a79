export const enforcement = {
  finding: 'Finding',
  steps: 'Notices and reports',
  noSteps: 'Nothing has gone out yet',
  openLetter: 'Open letter',
  actions: {
    notified: 'Notify the owner',
    reminded: 'Remind the owner',
    reported: 'Report to the authority',
  },
  due: { notified: 'Not notified', reminded: 'Deadline passed', reported: 'To be reported' },
  deadlineRuns: 'Deadline running',
  withAuthority: 'With the authority',
  progress: {
    notified: 'Notified on {{date}}',
    reminded: 'Reminded on {{date}}',
    reported: 'Reported to the authority on {{date}}',
  },
  deadlineUntil: 'deadline\u00a0{{date}}',
  letterDeadline: 'Deadline in the letter',
  nextDeadline: 'Deadline in the next letter to the owner',
  settledTitle: 'Nothing left to do',
  settledMessage: 'This matter is settled. Its letters stay in the house file.',
  sources: {
    defect: 'Edit defect',
    missingProof: 'Record Formblatt',
    energyLaw: 'Change result',
    oldAppliance: 'Edit appliance',
    shutdown: 'Open check',
    causeCheck: 'Open check',
  },
  outsideLetter: { action: 'Add', title: 'Add a letter written elsewhere' },
  delivery: {
    record: 'Record as sent',
    unsent: 'If posted or handed over.',
    date: 'Went out on',
    afterDeadline: 'This date is after the letter’s deadline.',
    tooEarly: 'Enter {{date}} or a later date.',
    channels: {
      post: 'Posted on {{date}}',
      inPerson: 'Handed over on {{date}}',
      email: 'E-mailed on {{date}}',
    },
  },
  takeBack: {
    action: 'Take back',
    title: 'Take this entry back?',
    message: 'The letter then counts as not sent. The original entry stays stored.',
  },
  facts: {
    installation: 'Installation',
    foundOn: 'Found on',
    deadline: 'Deadline',
    requirement: 'Requirement',
    missingProof: '{{tasks}}: due by {{date}}',
    outsideFirm: 'Firm on file',
    proofDeadline: 'Proof was due by',
    energyLaw: '{{item}} ({{paragraph}})',
    oldAppliance: 'No proof that it may run after {{date}}',
    oldApplianceRules: {
      roomHeater: 'Proof of the limits, a dust filter, or shutting down (1. BImSchV § 26)',
      boiler: 'Proof of the limits of stage 1, or shutting down (1. BImSchV § 25(1))',
    },
    checkedOn: 'Checked on',
    inspector: 'Checked by',
    result: 'Result',
    results: {
      noDefects: 'No defects',
      defects: 'Defects found',
      refused: 'Acceptance refused',
      shutDown: 'Provisionally shut down',
    },
    defects: 'Defects',
    notes: 'Remarks',
  },
  letters: {
    intros: {
      notified: 'our check of your property has shown that the following requirements are not met.',
      reminded: 'we remind you of the following, on which we have not yet heard from you.',
    },
    deadline: 'Deadline: {{date}}',
    demands: {
      defect: 'Please have each defect fixed by then and send us proof of it (SchfHwG § 5(1)).',
      missingProof:
        'Please send us the Formblatt and the certificates by then (SchfHwG § 4). If the work has not been done, have it done without delay.',
      energyLaw:
        'Please meet each requirement by then (GModG § 97(3)). A contractor’s declaration is proof enough.',
      oldAppliance:
        'Please send us the proof by then, or tell us that the appliance has been retrofitted or shut down. This deadline is no permission to operate it.',
    },
    consequence: 'If the deadline passes without proof, we will inform the competent authority.',
    immediateConsequence:
      'Our duty to inform the competent authority applies regardless of this deadline.',
    reportIntro: 'I report the following about the property named above.',
    occasions: {
      danger:
        'A defect threatens immediate danger to operational or fire safety, or harmful emissions (SchfHwG § 5(2)).',
      defect: 'I have received no proof that the defects named below are fixed (SchfHwG § 5(1)).',
      missingProof:
        'Work that the Feuerstättenbescheid prescribes has not been proved in time, by a Formblatt or otherwise (SchfHwG § 25(1)).',
      energyLaw:
        'I have received no proof that the energy-law requirements named below are met (GModG § 97(3)).',
      controls: 'The central heating has not been retrofitted with controls (GModG § 97(4)).',
      oldAppliance:
        'I have no proof that an old solid-fuel appliance may still be operated (1. BImSchV §§ 25, 26).',
      shutdown:
        'Because of imminent danger, an installation has been shut down provisionally (SchfHwG § 14(2)). Please confirm or lift this measure.',
      causeCheck:
        'A check for cause has been carried out, for the reason and with the result given below (SchfHwG § 15).',
    },
    reportRequest: 'Please take the necessary measures.',
    owner: 'Owner or manager',
    ownerUnknown: 'Not on file',
    occupant: 'Contact on site',
    summaries: {
      defect: 'Description',
      missingProof: 'Work',
      energyLaw: 'Not met',
      oldAppliance: 'Finding',
      shutdown: 'Reason',
      causeCheck: 'Cause',
    },
    decree: 'Feuerstättenbescheid',
    decreeReference: '{{date}}, object number {{objectNo}}, no. {{rows}}',
    stepOn: '{{stage}} on',
    stepWithDeadline: '{{date}}, with the deadline {{deadline}}',
  },
  errors: { deadlineNotInFuture: 'The deadline must lie in the future.' },
  authority: {
    title: 'Competent authority',
    hint: 'Reports of dangers, defects and missing proofs go to this address.',
    enter: 'Enter authority',
    missing: 'The competent authority is not on file.',
    missingForEmployee: 'The competent authority is not on file. Tell the district master at once.',
    noEmail: 'The authority’s e-mail address is not on file.',
  },
};
