import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import type {Root} from 'react-dom/client';
import iconUrl from '../../assets/icon.svg';
import {Phone} from './Phone';
import './workbench.css';

function Workbench() {
  const [phoneNumbers, setPhoneNumbers] = useState([1, 2]);

  const addPhone = () =>
    setPhoneNumbers([...phoneNumbers, Math.max(0, ...phoneNumbers) + 1]);
  const removePhone = (removedNumber: number) =>
    setPhoneNumbers(phoneNumbers.filter(number => number !== removedNumber));

  return (
    <div className="workbench">
      <header>
        <img src={iconUrl} alt="" />
        <h1>Linelight preview</h1>
        <p>
          Choose <b>Be a display</b> on one phone and <b>Remote control</b> on
          the other. Open a display's address in another window to use it as a
          TV.
        </p>
        <button onClick={addPhone}>
          <Plus size={18} />
          Add a phone
        </button>
      </header>
      <main>
        {phoneNumbers.map(number => (
          <Phone
            key={number}
            name={`Phone ${number}`}
            onRemove={() => removePhone(number)}
          />
        ))}
      </main>
    </div>
  );
}

export function renderWorkbench(root: Root): void {
  root.render(<Workbench />);
}
