"""The HTTPS links that open the app, and the pages that a browser shows for them."""
