/** The limit of all imported lists together, and of one provider's rules. */
export const MAX_LIST_RULE_COUNT = 200_000;
/** A paste that would exceed this is stored as a list. */
export const MAX_TYPED_RULE_COUNT = 1000;
