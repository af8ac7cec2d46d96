.frame {
  position: relative;
  width: 390px;
  overflow: hidden;
  border: 8px solid #101b1d;
  border-radius: 56px;
  background: #0b4a45;
  box-shadow: 0 20px 50px rgb(18 35 38 / 22%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.statusBar {
  position: absolute;
  inset: 16px 30px auto;
  display: flex;
  align-items: center;
  gap: 4px;
  color: white;
  font: 15px/22px Rubik-SemiBold;
  pointer-events: none;

  time {
    flex: 1;
  }
}

.homeIndicator {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
  mix-blend-mode: difference;
  pointer-events: none;
}
