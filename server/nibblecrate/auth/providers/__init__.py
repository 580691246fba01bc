"""Verification of the credentials that Apple, Google and Facebook issue to the app."""
