<resources>
    <!-- These two repeat `background` and `accentText` from src/theme/colors.ts. -->
    <color name="background">#F6F8FA</color>
    <color name="accent">#13773D</color>

    <color name="icon_background">#0B1F14</color>
    <color name="launch_background">#121212</color>
</resources>
