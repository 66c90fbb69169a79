export const sync = {
  title: 'Sync',
  status: {
    synced: 'All synced',
    loading: 'Loading your district',
    syncing: 'Syncing…',
    offline: 'Offline',
    failed: 'Sync failed',
    waiting: 'Waiting to be sent',
    unfinished: 'Not finished yet',
    errors_one: '{{count}} change failed',
    errors_other: '{{count}} changes failed',
    failedEmails_one: '{{count}} e-mail not sent',
    failedEmails_other: '{{count}} e-mails not sent',
    conflicts_one: '{{count}} conflict to check',
    conflicts_other: '{{count}} conflicts to check',
    reviews_one: '{{count}} entry to review',
    reviews_other: '{{count}} entries to review',
  },
  unsent: {
    summary: 'Not sent: {{items}}',
    unsentRecords_one: '{{count}} change',
    unsentRecords_other: '{{count}} changes',
    unsentFiles_one: '{{count}} file',
    unsentFiles_other: '{{count}} files',
    unsentEmails_one: '{{count}} e-mail',
    unsentEmails_other: '{{count}} e-mails',
  },
  backfill: {
    progress: '{{percent}} loaded',
    screenTitle: 'Still loading',
    unavailableTitle: 'Not loaded yet',
    unavailableMessage:
      'This opens by itself once your whole district is on this device. Today’s stops come first.',
    otherDays: 'Other days appear once your district has loaded.',
    noStopsTitle: 'No appointments today',
    stopsLoadingTitle: 'Today’s stops are not loaded yet',
    overlapsUnchecked: 'Your calendar is still loading, so an overlap may not be shown.',
  },
  wrongClock: {
    title: 'This device’s clock is wrong',
    message:
      'It is off by {{duration}}, so Kehrtag uses the server’s time. Please set the date and time to automatic.',
  },
  unfinished: {
    pendingPdfs_one: '{{count}} PDF not made yet',
    pendingPdfs_other: '{{count}} PDFs not made yet',
    emailsAtServer_one: '{{count}} e-mail waits at the server',
    emailsAtServer_other: '{{count}} e-mails wait at the server',
    missingFiles_one: '{{count}} file missing for the next days',
    missingFiles_other: '{{count}} files missing for the next days',
  },
  unfinishedHints: {
    pendingPdfs: 'Kehrtag keeps trying while it is open. An e-mail waits for its PDF.',
    emailsAtServer: 'The server sends it once it has the PDFs and the mail server answers.',
    missingFiles:
      'Documents and photos load with each sync, once the device that made them has sent them.',
  },
  syncNow: 'Sync now',
  lastSync: 'Last sync {{time}}',
  sections: {
    failed: 'Failed',
    conflicts: 'Conflicts',
    reviews: 'To review',
    waiting: 'Waiting',
    unfinished: 'Still to come',
  },
  emptyTitle: 'Nothing is waiting',
  emptyMessage: 'Everything that you saved on this device has reached the server.',
  created: 'New',
  changed: 'Changed',
  deleted: 'Deleted',
  recovered: 'Sent again after the server was restored',
  file: 'File',
  entryCount_one: '{{count}} entry',
  entryCount_other: '{{count}} entries',
  retry: 'Retry',
  sendAgain: 'Send again',
  dismiss: 'Dismiss',
  willRetry: 'Kehrtag keeps trying by itself.',
  discardTitle: 'Discard this change?',
  discardMessage: 'It exists only on this device and cannot be brought back.',
  mine: 'Mine',
  theirs: 'Theirs',
  mergedMessage: 'Someone else changed this too. Your value was kept.',
  earlier: 'Before mine',
  changedAgainMessage: 'Someone else has changed this again since. Their value applies.',
  supersededMessage: 'Someone else changed this appointment first. Their version applies.',
  unsavedInput: 'Unsaved input',
  orphanedDraftMessage: 'Before you saved this, its entry was deleted or given to someone else.',
  keepMine: 'Keep mine',
  takeTheirs: 'Use theirs',
  applyAgain: 'Apply mine again',
  keepTheirs: 'Keep theirs',
  handedOverDuringVisit:
    'This stop is no longer yours. You can finish your visit: everything that you record is sent.',
  storedValue: 'Stored',
  applyEdit: 'Apply',
  reviewReasons: {
    lateEdit: '{{name}} changed this after the property had been reassigned. The change applies.',
    refusedEdit:
      '{{name}} entered this when it was no longer assigned to them. It has not been saved.',
    refusedDeletion:
      '{{name}} wanted to delete this when it was no longer assigned to them. It is still there.',
    duplicateAddress: '{{name}} entered an address that another property already has.',
    duplicateCustomerNo: '{{name}} entered a customer number that another property already has.',
    billedTwice:
      '{{name}} issued an invoice for work that another invoice already bills. Cancel one of them.',
    paidTwice:
      '{{name}} entered a payment that this invoice already has. If the money moved only once, take one entry back.',
    repeatedNumber:
      '{{name}} issued an invoice under a number that another invoice has. Correct one of them to give it a new number.',
    slotTaken:
      '{{name}} planned this appointment at a time that another customer had already chosen. Move it if both cannot be kept.',
    plannedTwice:
      '{{name}} planned work for which another device had just made an appointment. Cancel one of the two, and tell the customer which one stands.',
    impossibleDate:
      'This entry by {{name}} has a date that cannot be right. Check it, and the clock of their device.',
    cancelledTwice:
      '{{name}} cancelled an invoice that had already been cancelled. Only one cancellation counts in the journal. Check for a second replacement or refund.',
    failureCorrected:
      '{{name}} corrected a failed measurement, and it no longer fails. The earlier values stay readable.',
    decreedTwice:
      '{{name}} made a decree while another device made one too. The later one applies. Check which the owner got, and take the other back.',
    replacedTwice:
      '{{name}} made a new version of a document that already had one. The first one counts. Check which the customer got.',
    recipientMarkedTwice:
      'Two contacts were made the invoice recipient at the same time. The one that {{name}} chose is now marked.',
    checkNotPermitted:
      '{{name}} recorded or took back a check that only the district master may do, or a deputy in the case of a survey.',
    surveyTooEarly:
      '{{name}} recorded a fireplace survey within three years of another (§ 14(1) SchfHwG).',
    checkPlannedForEmployee:
      'The office planned a survey or acceptance for {{name}}, who may not do it.',
    surveyPlannedTooEarly:
      'The office planned a fireplace survey for {{name}} within three years of the last (§ 14(1) SchfHwG).',
    verdictChanged:
      'By the current limits and fireplace data, this measurement by {{name}} has a stricter verdict than it had on site. Check its certificate.',
    reassigned: '{{name}} recorded this after the property had been reassigned.',
    deleted: '{{name}} recorded this after the property had been deleted. It is back now.',
  },
  markReviewed: 'Reviewed',
  marks: { pending: 'Not synced yet', failed: 'Sending failed', flagged: 'Conflict' },
  errors: {
    forwardedToMaster: 'Not assigned to you. Your district master has received this and decides.',
    recordHasNewerWork:
      'Not deleted: someone else has added or changed something there. Look at it, and delete it again if it should still go.',
    invalidOperation: 'The server could not read this change.',
    invalidReference: 'This refers to an entry of another property.',
    missingReference: 'The entry that this belongs to is not on the server.',
    creationRefused: 'The server refused the entry that this change belongs to.',
    recordDeleted: 'Someone else deleted this entry.',
    valueNotEditable:
      'This cannot be applied from here. Enter it again on the invoice or fireplace.',
    propertyNotLoaded: 'This property is still being loaded. It can be changed after that.',
    recordExists: 'This entry already exists.',
    recordFinal: 'A signed or issued document cannot be changed or deleted.',
    recordTooLarge: 'This entry is too large to save.',
    propertyHasSignedDocuments:
      'This property has signed or issued documents, which must be kept. It cannot be deleted.',
    propertyNotAssignedToUser:
      'The property is assigned to someone else. Assign it to this employee first.',
    fileUnavailable: 'This file is not on the device yet. It opens once it has been downloaded.',
    fileMissing: 'The file is no longer on this device.',
    fileCorrupt: 'The file was damaged on the way. Please try again.',
    fileTooLarge: 'The file is larger than {{maxMegabytes}} MB.',
    epochChanged: 'The server was restored from a backup. Your data is being sent again.',
    syncFailed: 'The sync did not finish. Your work is safe on this device.',
  },
};
