<resources>
    <color name="background">#121212</color>
    <color name="accent">#2ECC71</color>
</resources>
