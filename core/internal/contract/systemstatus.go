package contract

// Action is what the host does when a notification button or the tile is tapped.
type Action string

// The actions of the notification and the tile.
const (
	ActionStart Action = "start"
	ActionStop  Action = "stop"
	ActionRetry Action = "retry"
	ActionOpen  Action = "open"
)

// SystemStatus is everything that Android shows outside the app.
type SystemStatus struct {
	// State changes trigger a widget refresh.
	State State `json:"state"`
	// Notification is absent exactly when the VPN service must stop.
	Notification *Notification `json:"notification,omitempty"`
	Tile         Tile          `json:"tile"`
	// Reminder is that of the active server, and present only while the tunnel is
	// connected. The host takes a ReminderUpdate after each status.
	Reminder *Reminder `json:"reminder,omitempty"`
}

// Notification is the content of the foreground notification.
type Notification struct {
	ChannelName string               `json:"channelName"`
	Title       string               `json:"title"`
	Body        string               `json:"body"`
	LaunchURL   string               `json:"launchUrl"`
	Buttons     []NotificationButton `json:"buttons"`
}

// NotificationButton has the action ActionStop or ActionRetry.
type NotificationButton struct {
	Action Action `json:"action"`
	Label  string `json:"label"`
}

// Tile is the content of the quick settings tile. ActionOpen opens LaunchURL.
type Tile struct {
	IsActive  bool   `json:"isActive"`
	Label     string `json:"label"`
	Subtitle  string `json:"subtitle"`
	Action    Action `json:"action"`
	LaunchURL string `json:"launchUrl"`
}

// WidgetStatus is the content of the home screen widget.
type WidgetStatus struct {
	IsOnline   bool   `json:"isOnline"`
	StatusText string `json:"statusText"`
	// Address is empty when the backend did not answer.
	Address string `json:"address"`
}
