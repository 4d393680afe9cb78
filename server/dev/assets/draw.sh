#!/bin/sh
# Draws the test pictures with ImageMagick. None shows a real person or document.
set -e
cd "$(dirname "$0")"

convert -size 480x640 gradient:'#b9cbe0-#8299b6' \
  -fill '#241a17' -draw 'ellipse 240,290 150,195 0,360' -draw 'roundrectangle 92,290 388,520 40,40' \
  -fill '#2f5d8a' -draw 'ellipse 240,680 230,170 0,360' \
  -fill '#b07e5c' -draw 'roundrectangle 188,420 292,550 40,40' \
  -fill '#d9a882' -draw 'ellipse 240,305 118,158 0,360' -blur 0x1 \
  \( -size 480x640 xc:'#8a573800' -fill '#8a5738b0' \
    -draw 'ellipse 190,276 34,17 0,360' -draw 'ellipse 290,276 34,17 0,360' \
    -draw 'ellipse 240,356 27,8 0,360' -draw 'ellipse 240,424 24,5 0,360' \
    -fill '#8a573860' -draw 'ellipse 220,320 5,30 0,360' -draw 'ellipse 260,320 5,30 0,360' \
    -draw 'ellipse 132,340 10,70 0,360' -draw 'ellipse 348,340 10,70 0,360' -channel RGBA -blur 0x7 \) -composite \
  \( -size 480x640 xc:'#f6d2b400' -fill '#f6d2b4b0' \
    -draw 'ellipse 240,215 60,24 0,360' -draw 'ellipse 240,305 7,40 0,360' \
    -draw 'ellipse 178,328 26,20 0,360' -draw 'ellipse 302,328 26,20 0,360' \
    -draw 'ellipse 240,444 22,9 0,360' -channel RGBA -blur 0x9 \) -composite \
  -fill '#241a17' -draw "path 'M 116,290 Q 110,130 240,130 Q 372,130 364,290 Q 345,190 270,165 Q 150,190 116,290 Z'" \
  -fill '#e6dcd4' -draw 'ellipse 190,279 21,9 0,360' -draw 'ellipse 290,279 21,9 0,360' \
  -fill '#2b1a12' -draw 'circle 190,278 200,278' -draw 'circle 290,278 300,278' \
  -fill '#5e3824' -draw 'ellipse 227,353 7,4 0,360' -draw 'ellipse 253,353 7,4 0,360' \
  -fill '#ad5c55' -draw "path 'M 200,392 Q 226,380 240,385 Q 254,380 280,392 Q 240,430 200,392 Z'" \
  -fill none -stroke '#241a17' -strokewidth 4 \
  -draw "path 'M 167,280 Q 190,260 213,280'" -draw "path 'M 267,280 Q 290,260 313,280'" \
  -strokewidth 7 -draw "path 'M 158,252 Q 186,235 217,249'" -draw "path 'M 263,249 Q 294,235 322,252'" \
  -stroke '#63302b' -strokewidth 3 -draw "path 'M 198,391 Q 240,405 282,391'" \
  -blur 0x1.2 -strip -quality 85 portrait.jpg

convert -size 480x640 gradient:'#8fc3f0-#fdeccb' \
  -fill '#ffd166' -draw 'circle 360,150 400,150' \
  -fill '#5f8575' -draw 'polygon -40,480 170,230 400,480' \
  -fill '#3f7d55' -draw 'rectangle 0,470 480,640' -strip -quality 85 no-face.jpg

convert -size 640x420 xc:'#5b5147' -font ../../../assets/fonts/Inter-SemiBold.ttf \
  -fill '#eef2f7' -draw 'roundrectangle 30,30 610,390 22,22' \
  -fill '#1f3f8f' -pointsize 26 -annotate +60+80 'SAMPLE ID, NOT VALID' \
  \( portrait.jpg -resize 165x220 \) -geometry +60+125 -composite \
  -fill '#14181f' -pointsize 24 -annotate +255+165 'DELA CRUZ, MA. NIÑA' \
  -annotate +255+235 'March 18, 1994' -annotate +255+305 '0000 0000 0000 0000' \
  -strip -quality 85 id-card.jpg
