<?xml version="1.0" encoding="utf-8"?>
<!-- The light colours of src/theme that Android draws with. -->
<resources>
    <color name="action">#0761E0</color>
    <color name="page">#FCFCFC</color>
    <color name="text">#000000</color>
    <color name="secondary">#6A6A6A</color>
    <color name="sage">#47725A</color>
    <color name="sage_tint">#E8F5E9</color>
    <color name="amber">#9A5B00</color>
    <color name="amber_tint">#FFF3E0</color>
    <color name="red">#C62828</color>
    <color name="red_tint">#FFEBEA</color>
</resources>
