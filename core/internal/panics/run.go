package panics

// Run runs task and returns normally when it panics.
func Run(task func()) {
	_ = Catch(func() error {
		task()
		return nil
	})
}
