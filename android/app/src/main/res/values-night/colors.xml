<resources>
  <color name="paper">#121116</color>
  <color name="ink">#F2F0F5</color>
</resources>
