<!doctype html>
<html lang="en-GB">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Nibblecrate preview</title>
        <link rel="icon" href="/assets/assets/badges/carrot.webp" />
        <style>
            @font-face {
                font-family: Fredoka-SemiBold;
                src: url(/assets/assets/fonts/Fredoka-SemiBold.ttf);
            }
            @font-face {
                font-family: Nunito-SemiBold;
                src: url(/assets/assets/fonts/Nunito-SemiBold.ttf);
            }
            @font-face {
                font-family: Nunito-Bold;
                src: url(/assets/assets/fonts/Nunito-Bold.ttf);
            }
            @font-face {
                font-family: Nunito-ExtraBold;
                src: url(/assets/assets/fonts/Nunito-ExtraBold.ttf);
            }
            body {
                display: grid;
                place-items: center;
                height: 100dvh;
                margin: 0;
                background: #e6ddd0;
            }
            #phone {
                display: flex;
                position: relative;
                width: min(100vw, 430px);
                height: min(100dvh, 932px);
                overflow: clip;
                background: #fff8ee;
            }
            .screen {
                display: flex;
                position: absolute;
                inset: 0;
                overflow: clip;
            }
            .screen[inert] {
                visibility: hidden;
                opacity: 0;
            }
            #progress {
                margin: auto;
                padding: 32px;
                font: 16px Nunito-Bold;
                color: #2b2140;
                text-align: center;
                accent-color: #17804f;
            }
        </style>
    </head>
    <body>
        <div id="phone" data-api-url="{{apiUrl}}">
            <p id="progress"><progress></progress><br />Building Nibblecrate. The first build takes about a minute.</p>
        </div>
        <script async src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>
