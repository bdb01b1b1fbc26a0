"""The layout, styles and fonts that all server-rendered pages share."""
