<resources>
  <color name="icon_paper">#F6F4EF</color>
  <color name="paper">#F6F4EF</color>
  <color name="ink">#1C1B20</color>
</resources>
