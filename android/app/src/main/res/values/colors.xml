<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#1a1a1a</color>
    <color name="accent">#81b0ff</color>
    <color name="on_accent">#0d1b33</color>
    <!-- For dialogs and notifications, which the system draws in light or dark. -->
    <color name="system_accent">#3566cc</color>
</resources>
