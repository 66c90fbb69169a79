import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../database/schema';
import type { AccountUser } from '../domain/account/account';
import type { DocumentReference } from '../domain/entities/email';
import type { EntityInput, EntityRecord, EntityValues } from '../domain/entities/registry';
import type { Letter, Letterhead } from './frame/page';

export type DocumentEntity = DocumentReference['entity'];

export const DOCUMENT_FILTERS = [
  'all',
  'invoices',
  'unpaid',
  'forms',
  'reports',
  'drafts',
  'district',
] as const;
export type DocumentFilter = (typeof DOCUMENT_FILTERS)[number];

export interface DocumentKind<Entity extends DocumentEntity = DocumentEntity> {
  /** The title that the customer sees, in the document's language. */
  getTitle(record: EntityValues<Entity>): string;
  findAddressee(
    contacts: EntityRecord<'contact'>[],
    record: EntityValues<Entity>,
  ): EntityRecord<'contact'> | undefined;
}

/** How the list of documents selects from a kind's table. */
export interface DocumentListing {
  /** The condition of each filter that shows the table. */
  filters: Partial<Record<DocumentFilter, Expression<SqlBool>>>;
  /** For a table without titles: the key of the label by which a search finds a row. */
  labelKey?: Expression<string>;
  /** Recognises a search for a row's number, whose digits are otherwise taken for a house number. */
  numberPattern?: RegExp;
}

/** A kind whose record holds all that its PDF shows, so that any device can render it. */
export interface SelfContainedKind<
  Entity extends DocumentEntity = DocumentEntity,
  Content = unknown,
>
  extends DocumentKind<Entity>, DocumentListing {
  loadContent(db: Database, record: EntityValues<Entity>): Promise<Content>;
  renderContent(letterhead: Letterhead, content: Content): Letter;
}

export interface ReportContext {
  db: Database;
  user: AccountUser;
  today: string;
  readPhotoDataUri(photo: EntityRecord<'photo'>): Promise<string>;
}

export type ReportFields = Pick<
  EntityInput<'document'>,
  'propertyId' | 'reportType' | 'sourceId' | 'verdict' | 'signatureId'
>;

/** A kind that is rendered once from other records, and stored as a `document`. */
export interface ReportKind<Request = unknown, Content = unknown> extends Pick<
  DocumentKind<'document'>,
  'findAddressee'
> {
  loadContent(
    context: ReportContext,
    request: Request,
  ): Promise<Content & { fields: ReportFields }>;
  renderContent(letterhead: Letterhead, content: Content): Letter;
}
