import type { ServerConfig } from '../../types/server';

export type ConfigField = keyof ServerConfig;
export type FormField = Exclude<ConfigField, 'protocol'>;

/** ServerConfig fields as unchecked text. An empty string means absent. */
export type FieldValues = Partial<Record<ConfigField, string>>;

/** The fields that passed validation. */
export type ValidFields = Partial<ServerConfig>;

export type FieldErrorCode =
  | 'required'
  | 'too_long'
  | 'unsupported_value'
  | 'invalid_value'
  | 'invalid_host'
  | 'invalid_port'
  | 'invalid_port_ranges'
  | 'invalid_uuid'
  | 'invalid_key'
  | 'invalid_short_id'
  | 'invalid_pin'
  | 'invalid_prefix'
  | 'invalid_json'
  | 'invalid_headers'
  | 'invalid_addresses'
  | 'invalid_resolver'
  | 'invalid_mtu'
  | 'invalid_reserved'
  | 'tls_required'
  | 'invalid_private_key'
  | 'password_or_key_required';

export type FieldErrors = Partial<Record<FormField, FieldErrorCode>>;

export type Section = 'server' | 'credentials' | 'transport' | 'advanced';

export type TextInputKind =
  'text' | 'address' | 'secret' | 'number' | 'multiline';

/** A callback's `previous` argument holds the fields that precede this one. */
export interface FieldDescriptor {
  section: Section;
  /** Absent means `address`. It has no effect on a field with choices. */
  input?: TextInputKind | 'switch' | 'tlsSwitch' | 'keyFile';
  placeholder?: string;
  /** What the editor offers. '' leaves the field absent, and a single choice hides it. */
  choices?: readonly string[] | ((values: FieldValues) => readonly string[]);
  /**
   * Query keys. The first is written, and wins over the others on reading. A link's
   * keys lose their `-` and `_`, so a key with one also needs an alias without it.
   */
  linkKeys?: string[] | ((values: FieldValues) => string[]);
  /** A field that does not apply is neither shown, checked nor stored. */
  isApplicable?: (previous: ValidFields) => boolean;
  defaultValue?: string | ((previous: ValidFields) => string);
  isRequired?: boolean;
  /** Whitespace at the ends of the value is significant. */
  isVerbatim?: boolean;
  /** Returns the value to store, '' to store none, or null for `error`. */
  parse?: (
    text: string,
    previous: ValidFields,
  ) => string | number | boolean | null;
  /** Absent means `invalid_value`. */
  error?: FieldErrorCode;
}

/** In the order of validation, and of the form within each section. */
export type FieldDescriptors = Partial<Record<FormField, FieldDescriptor>>;

/** The technical name of a feature, and whether the server uses it. */
export type FeatureCheck = [feature: string, isUsed: boolean];

export interface ProtocolDescriptor {
  name: string;
  /** Link schemes, which also name the protocol in lists. The first is written. */
  schemes: [string, ...string[]];
  /** The fields before the `@` of a link, separated by a colon. */
  userinfoFields: [FormField] | [FormField, FormField];
  /** Whether the scheme's specification puts a slash before the query. */
  hasSlashBeforeQuery?: boolean;
  /** What the editor proposes for a new server, in place of the fields' defaults. */
  editorDefaults?: FieldValues;
  fields: FieldDescriptors;
  /** An import keeps an entry that lacks only these, for the user to complete. */
  loginFields?: FormField[];
  /** Returns whether the connection is readable when it has no security layer. */
  sendsPlaintext?: (config: ValidFields) => boolean;
  /** Applies the rules that span several fields. */
  findErrors?: (config: ValidFields) => FieldErrors;
  /** Lists the features of a valid server that the core cannot run. */
  listUnsupportedFeatures?: (config: ValidFields) => FeatureCheck[];
}
