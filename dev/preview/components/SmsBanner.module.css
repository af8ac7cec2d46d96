.banner {
  position: fixed;
  inset: auto 12px 28px;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 4px 12px 14px;
  border-radius: 22px;
  background: #26363a;
  box-shadow: 0 10px 30px rgb(0 0 0 / 28%);
  color: white;
  font: 15px/20px Rubik-Regular;
  animation: slide-in 250ms ease-out;

  button {
    display: grid;
    place-items: center;
    width: 48px;
    height: 48px;
    border: 0;
    background: none;
    color: #b9c7c9;
    cursor: pointer;
  }
}

.icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: #34c759;
}

.message {
  flex: 1;

  strong {
    font: 14px/20px Rubik-SemiBold;
  }

  p {
    margin: 0;
  }
}

@keyframes slide-in {
  from {
    translate: 0 140%;
  }
}
