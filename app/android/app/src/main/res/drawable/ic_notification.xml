<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
  <path android:fillColor="#FFFFFF" android:pathData="M24,7h3c0.6,4 2.4,6.5 5,6.5S36.4,11 37,7h3c0,5 1,8 3,11l-3,9 9.5,20c-5.5,2 -11.3,3 -17.5,3s-12,-1 -17.5,-3L24,27l-3,-9c2,-3 3,-6 3,-11Z"/>
  <path android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M12,53c6.3,2.4 13,3.6 20,3.6S45.7,55.4 52,53"/>
</vector>
