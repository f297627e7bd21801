<?xml version="1.0" encoding="utf-8"?>
<!-- The dark colours of src/theme that Android draws with. -->
<resources>
    <color name="action">#64B0FF</color>
    <color name="page">#1C1C1E</color>
    <color name="text">#FFFFFF</color>
    <color name="secondary">#AEAEB2</color>
    <color name="sage">#9CC5A9</color>
    <color name="sage_tint">#1A3A1A</color>
    <color name="amber">#FFB340</color>
    <color name="amber_tint">#3A2A10</color>
    <color name="red">#FF8A80</color>
    <color name="red_tint">#3A1A1A</color>
</resources>
