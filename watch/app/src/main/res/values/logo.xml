<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/logo.svg, on its 108-unit canvas. -->
<resources>
    <string name="logo_sticks_path" translatable="false">M40,29.5l1.6,-1L51.7,41.5L50.2,43.4zM57.9,49.5L63,56q2,2.5 5,2.2l8.5,-1q2,0 2.2,2l0.1,1q0,2 -2,2.3l-10,0.8q-3,0.2 -4.7,-2.3L56,51.9zM68,29.5l-1.6,-1L45,56q-2,2.5 -5,2.2l-8.5,-1q-2,0 -2.2,2l-0.1,1q0,2 2,2.3l10,0.8q3,0.2 4.7,-2.3z</string>
    <string name="logo_bench_path" translatable="false">M35,73H73</string>
    <string name="logo_shifts_path" translatable="false">M39.5,69h2v8h-2zM47.5,69h5.5v8h-5.5zM59,69h1v8h-1zM66,69h2.5v8h-2.5z</string>
</resources>
