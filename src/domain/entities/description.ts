import type { DefaultedField, Field } from './fields';

export type Fields = Record<string, Field>;

export type ValuesOf<F extends Fields> = {
  [Name in keyof F]: F[Name] extends Field<infer Value> ? Value : never;
};

type DefaultedNames<F extends Fields> = {
  [Name in keyof F]: F[Name] extends Pick<DefaultedField, 'defaultValue'> ? Name : never;
}[keyof F];

export type InputOf<F extends Fields> = Omit<ValuesOf<F>, DefaultedNames<F>> &
  Partial<Pick<ValuesOf<F>, DefaultedNames<F>>>;

/**
 * Who receives a record besides the district's masters:
 * - `property`: the user to whom its property is assigned; everyone if `propertyId` is null
 * - `user`: the user in its `userId`
 * - `district`: everyone
 * - `master`: nobody
 *
 * An employee may write what they receive through `property` or `user`, and nothing else.
 */
type Scope = 'property' | 'user' | 'district' | 'master';

/** Protects a signed or issued record from merges, changes and deletion. */
interface FinalityRule<F extends Fields> {
  isFinal(values: ValuesOf<F>): boolean;
  /** Delivery and payment state, which may still change. */
  mutableFields?: readonly (keyof F & string)[];
}

interface EntityRules<F extends Fields> {
  scope: Scope;
  /**
   * With the scope `property`: the user in `userId` receives the record too, with or without its
   * property. So it must say nothing about the customer, and must not be editable.
   */
  staysWithUser?: boolean;
  /**
   * Keeps a record without a property from the employees, because it names the customers of
   * several properties.
   */
  isHiddenFromEmployees?(values: ValuesOf<F>): boolean;
  /** Actions that no device may push, whatever its user's role. */
  serverOnlyActions?: readonly ('create' | 'update' | 'delete')[];
  /** Employees receive the record as its scope says, but only a master may write it. */
  masterOnly?: boolean;
  /** Fields that only the server sets. Their values in a pushed payload are ignored. */
  serverFields?: readonly (keyof F & string)[];
  /** Fields that only a master may change. */
  masterFields?: readonly (keyof F & string)[];
  /** The field that says who did it. An employee may name only themselves there, or nobody. */
  authorField?: keyof F & string;
  /** The server's copy supersedes a stale edit. Otherwise edits merge field by field. */
  serverWinsConflicts?: boolean;
  /** Fields that are sent and merged together. */
  mergeGroups?: readonly (readonly (keyof F & string)[])[];
  /** Combines two concurrent values of a field, which then never conflicts. */
  fieldMergers?: {
    [Name in keyof F]?: (theirs: ValuesOf<F>[Name], mine: ValuesOf<F>[Name]) => ValuesOf<F>[Name];
  };
  /** Fields that may change only from null to a value, also in a final record. */
  writeOnceFields?: readonly (keyof F & string)[];
  finality?: FinalityRule<F>;
  /**
   * A record is never changed, and is deleted only by a cascade, which it does not block. Of two
   * creations with one id, the first stands.
   */
  appendOnly?: boolean;
  /** Computes fields from the others. Runs after every write, on the device and the server. */
  deriveFields?(values: ValuesOf<F>): Partial<ValuesOf<F>>;
  /** Checks a rule that spans fields and returns its violation, or null. */
  findViolation?(values: ValuesOf<F>): { field: keyof F & string; message: string } | null;
}

export interface EntityDescription<F extends Fields = Fields> extends EntityRules<F> {
  fields: F;
}

export function describeEntity<F extends Fields>(
  fields: F,
  rules: NoInfer<EntityRules<F>>,
): EntityDescription<F> {
  if (!rules.appendOnly) return { fields, ...rules };
  return { fields, serverOnlyActions: ['update', 'delete'], ...rules };
}
