// A report of version 1.0 gets the facts that can still be told from its measurements' revisions.
// The verdict that a visit report showed is unknown, and so null, if it was corrected afterwards.
export const DOCUMENT_VERSIONS_SQL = `
alter table document
  add column "unitId" uuid,
  add column "recipient" json,
  add column "reportRequest" json,
  add column "shownFacts" json,
  add column "replacesDocumentId" uuid,
  add column "duplicateOfId" uuid;
alter table email add column "withdrawalReason" text;

update document set
  "reportRequest" = json_build_object('type', 'measurementCertificate', 'measurementId', "sourceId"),
  "shownFacts" = json_strip_nulls(json_build_object(
    'verdict', verdict,
    'correctionCount', (
      select count(*) from measurement, json_array_elements(revisions) as revision
      where measurement.id = document."sourceId"
        and measurement."propertyId" = document."propertyId"
        and (revision ->> 'replacedAt')::timestamptz <= document."createdAt")))
where "reportType" in ('measurementCertificate', 'gasInspectionReport') and "sourceId" is not null;

update document set
  "reportRequest" = json_build_object('type', 'visitReport', 'visitId', "sourceId"),
  "shownFacts" = (
    select coalesce(json_object_agg('verdict:' || measurement.id, case
      when (revisions -> -1 ->> 'replacedAt')::timestamptz > document."createdAt" then null
      else measurement.verdict end), '{}')
    from measurement
    where measurement."propertyId" = document."propertyId"
      and "takenAt" between document."createdAt" - interval '24 hours' and document."createdAt")
where "reportType" = 'visitReport' and "sourceId" is not null;
`;
