<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="canvas">#F4F4F5</color>
    <color name="accent">#5454A9</color>
    <color name="lime">#BCDC64</color>
</resources>
