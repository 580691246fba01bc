"""Development tooling. It is not part of the wheel, and `nibblecrate` never imports it."""
