"""The emails that the server sends, and their delivery."""
