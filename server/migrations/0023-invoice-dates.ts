export const INVOICE_DATES_SQL = `
update invoice set "issuedOn" = (
  select (min("changedAt") at time zone 'Europe/Berlin')::date from history
  where entity = 'invoice' and "recordId" = invoice.id::text
) where "issuedOn" is null and status != 'draft';
`;
