import type { Expression, SqlBool } from 'kysely';
import type { Database } from '../database/schema';
import type { AccountUser } from '../domain/account/account';
import type { ReportFacts } from '../domain/entities/document';
import type { DocumentReference } from '../domain/entities/email';
import type { EntityInput, EntityRecord, EntityValues } from '../domain/entities/registry';
import type { Language } from '../i18n/language';
import type { Letter, Letterhead } from './frame/page';
import type { ReportSubject } from './frame/reportHead';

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
}

/** Texts outside `searchText`. Each finds the rows in which `expression` has its `value`. */
export interface SearchLabels {
  expression: Expression<string>;
  labels: { value: string; text: string }[];
}

/** How the list of documents selects from a kind's table. */
export interface DocumentListing {
  /** The condition of each filter that shows the table. */
  filters: Partial<Record<DocumentFilter, Expression<SqlBool>>>;
  /** For a table without titles. */
  loadSearchLabels?(appLanguage: Language, db: Database): Promise<SearchLabels[]>;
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
  /** Null if the photo is damaged. */
  readPhotoDataUri(photo: EntityRecord<'photo'>): Promise<string | null>;
}

export interface ReportContent {
  subject: ReportSubject;
  /** Further values of the stored `document`. */
  fields?: Pick<
    EntityInput<'document'>,
    'reportType' | 'sourceId' | 'verdict' | 'signatureId' | 'awaitedSignerId'
  >;
}

/** A kind that is rendered from other records. Each version is stored as a `document`. */
export interface ReportKind<Request = unknown, Content = unknown> {
  loadContent(context: ReportContext, request: Request): Promise<Content & ReportContent>;
  /** A correction states other facts than the customer saw, so it must not show their signature. */
  renderContent(
    letterhead: Letterhead,
    content: Content & ReportContent,
    version: { isCorrection: boolean },
  ): Letter;
  /**
   * What a report that was made on `date` must state, by the records as they are now. A stored
   * version is outdated once one of these differs, so what happened after `date` must not count.
   */
  loadFacts(db: Database, request: Request, date: string): Promise<ReportFacts>;
  /** The same as `loadFacts`, for a new version whose content holds them all. */
  extractFacts?(content: Content): ReportFacts;
}
