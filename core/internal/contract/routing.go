package contract

// RoutingRulesBlob names the blob in which the app stores RoutingRules.
const RoutingRulesBlob = "routing-rules"

// RoutingRules holds every routing rule. src/types/routing.ts documents each field.
type RoutingRules struct {
	Lists []RuleList `json:"lists"`
}

// RuleList holds the rules of one origin.
type RuleList struct {
	Source string `json:"source"`
	ID     string `json:"id"`
	Rules  string `json:"rules"`
}
