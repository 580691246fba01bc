"""The Nibblecrate HTTP API."""
