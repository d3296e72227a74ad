// Runs while the app's script is still arriving. A browser's first formatter is slow to make.
new Intl.NumberFormat('en-US');
