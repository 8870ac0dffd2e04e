<resources>
    <color name="brand_background">#04282A</color>
    <color name="accent">#1FA79D</color>
</resources>
