<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Shift Tracker</string>
    <string name="recording_channel_name">Game in progress</string>
    <string name="quick_start_tile_label">Start a game</string>
    <string name="quick_start_tile_description">Start tracking your shifts with one tap</string>
    <string name="summary_tile_label">Last game</string>
    <string name="summary_tile_description">Time on ice, shifts and distance from your last game</string>
    <string name="complication_label">Shift time</string>
</resources>
