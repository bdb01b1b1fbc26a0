"""What the app's links show in a browser, and the files that let phones open them in the app."""
