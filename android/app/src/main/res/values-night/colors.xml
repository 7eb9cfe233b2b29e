<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="canvas">#16181B</color>
    <color name="accent">#BDBDF8</color>
</resources>
